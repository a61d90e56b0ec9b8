import { z } from 'zod';

/** `EXPO_PUBLIC_API_URL` is written into the bundle when it is built. */
export function configuredApiUrl(): string {
  const address = z.url({
    protocol: /^https?$/,
    error: "Build with EXPO_PUBLIC_API_URL set to the server's address",
  });
  return address.parse(process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, '');
}
