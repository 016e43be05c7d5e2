export const testLogins = {
  editor: { email: 'redaction@oulfa.test', password: 'oulfa-redaction' },
  scholar: { email: 'savant@oulfa.test', password: 'oulfa-savant' },
  member: { email: 'membre@oulfa.test', password: 'oulfa-membre' },
};
