/** The tel or sms URL of a number as people write it, such as "+33 (0)6 12.34.56.78". */
export function createPhoneUrl(
  phoneNumber: string,
  scheme: 'tel' | 'sms' = 'tel',
): string {
  return `${scheme}:${phoneNumber.replace('(0)', '').replace(/[^\d+]/g, '')}`;
}
