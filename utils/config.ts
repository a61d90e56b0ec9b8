/** `EXPO_PUBLIC_API_URL` is written into the bundle when it is built. */
export function configuredApiUrl(): string {
  const address = String(process.env.EXPO_PUBLIC_API_URL);
  if (!/^https?:\/\/[^\s/]\S*$/.test(address)) {
    throw new Error("Build with EXPO_PUBLIC_API_URL set to the server's address");
  }
  return address.replace(/\/$/, '');
}
