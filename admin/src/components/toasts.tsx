import { notifications } from '@mantine/notifications';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { describeError } from '../api/request';

const PROBLEM_DURATION_MS = 10_000;

export function showSuccess(message: string): void {
  const icon = <IoCheckmarkCircle size={26} color="var(--success)" aria-hidden />;
  notifications.show({ message, icon, color: 'transparent' });
}

export function showProblem(message: string): void {
  const icon = <IoAlertCircle size={26} color="var(--danger)" aria-hidden />;
  notifications.show({ message, icon, color: 'transparent', autoClose: PROBLEM_DURATION_MS });
}

export function showError(error: unknown): void {
  showProblem(describeError(error));
}
