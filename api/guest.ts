import { DEVICE_HEADER } from '@heartnote/domain/contracts/endpoint';
import type { AxiosRequestConfig } from 'axios';
import { useAccount } from '@/stores/account';

/** Call options that name this device's guest, whose thread with the assistant follows them at sign-in. */
export function fromThisDevice(): AxiosRequestConfig {
  return { headers: { [DEVICE_HEADER]: useAccount.getState().guestId } };
}
