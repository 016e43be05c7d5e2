export function isAllowedLink(url: string): boolean {
  return /^(https:\/\/|mailto:|tel:)/i.test(url);
}

/** True for a file of our own server. Any other image would tell a third party who reads the text. */
export function isOwnMediaPath(url: string): boolean {
  return /^\/media(\/[\w-]+)+\.\w+$/.test(url);
}
