import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OpenCountContext = createContext<((delta: number) => void) | null>(null);

/** Draws each `ModalPortal` over `children`, and hides `children` from screen readers while one is open. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, changeOpenCount] = useReducer((count: number, delta: number) => count + delta, 0);
  return (
    <OpenCountContext value={changeOpenCount}>
      <Portal.Host>
        <View
          accessibilityElementsHidden={openCount > 0}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          // Otherwise the view is flattened while no portal is open, and opening one reparents the navigator.
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </OpenCountContext>
  );
}

/** The portal of a sheet or a dialog. Opening it dismisses the keyboard, which would cover it. */
export function ModalPortal({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  const changeOpenCount = use(OpenCountContext);
  if (changeOpenCount === null) throw new Error('ModalPortal requires an enclosing ModalHost');

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isOpen, changeOpenCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
