import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { describeError } from '../api/request';

const SUCCESS_DURATION_MS = 4000;
const ERROR_DURATION_MS = 10_000;

/** Replaces any earlier toast, so that a resolved error does not stay on screen. */
function showToast(message: string, icon: ReactNode, durationMs: number): void {
  notifications.clean();
  notifications.show({ message, icon, color: 'transparent', autoClose: durationMs });
}

export function showSuccess(message: string): void {
  showToast(message, <IoCheckmarkCircle size={26} color="var(--success)" aria-hidden />, SUCCESS_DURATION_MS);
}

export function showErrorMessage(message: string): void {
  showToast(message, <IoAlertCircle size={26} color="var(--danger)" aria-hidden />, ERROR_DURATION_MS);
}

export function showError(error: unknown): void {
  showErrorMessage(describeError(error));
}
