import type { ReactNode } from 'react';
import { BUTTON_HEIGHT, RADIUS } from '../../constants/tokens';
import { useControls } from '../../platform/controls';

/** Apple requires its own button for Sign in with Apple; this sizes it like the others. */
export function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const controls = useControls();
  return <controls.AppleButton height={BUTTON_HEIGHT} cornerRadius={RADIUS.lg} onPress={onPress} />;
}
