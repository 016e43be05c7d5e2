import { decryptValue, deriveKeyId, encryptValue } from './envelope';

const CODE = '0123456789ABCDEFGHJKMNPQRSTVWX';
const NONCE = new Uint8Array(24).fill(7);
const envelope = encryptValue('texte', CODE, NONCE);

it.each(['Dettes réglées', 'بِسْمِ اللَّهِ', '🤲', 'half of a pair: \ud83e'])(
  'restores %j',
  (text) => {
    expect(decryptValue(encryptValue(text, CODE, NONCE), [CODE])).toMatchObject(
      {
        value: text,
      },
    );
  },
);

it('reads an envelope of format version 1', () => {
  const storedEnvelope = {
    keyId: '755211afc305508b',
    nonce: 'BwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcH',
    ciphertext: 'MsAipG8VeGzQw1Iqxx81+r0J0nshF5ILv9tgeZzFwV6aRTt3DgaskB3KdZY0',
  };

  expect(decryptValue(storedEnvelope, [CODE])).toMatchObject({
    value: 'texte',
  });
});

it('reports a missing code when no code has the key id', () => {
  const otherCode = CODE.replace('0', '1');

  expect(decryptValue(envelope, [otherCode])).toEqual({
    status: 'codeMissing',
  });
});

it.each([
  { ciphertext: `AAAA${envelope.ciphertext.slice(4)}` },
  { ciphertext: envelope.ciphertext.slice(0, 8) },
  { ciphertext: 'not base64' },
  { nonce: 'AAAA' },
])('reports damage for the alteration %#', (alteration) => {
  expect(decryptValue({ ...envelope, ...alteration }, [CODE])).toEqual({
    status: 'damaged',
  });
});

it('derives a key id in the format that the server accepts', () => {
  expect(deriveKeyId(CODE)).toMatch(/^[0-9a-f]{16}$/);
});
