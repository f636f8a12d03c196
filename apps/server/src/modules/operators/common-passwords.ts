/** The list is large, so it is loaded when a password is first chosen. */
export async function isCommonPassword(password: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = password.trim().toLowerCase();
  // The list leaves out repeats such as "11111111" and "abcabcabc".
  return /^(.{0,4})\1+$/.test(plain) || dictionary['passwords-common'].includes(plain);
}
