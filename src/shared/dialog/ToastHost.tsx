import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {createContext, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {RADIUS, SPACING} from '../theme/metrics';
import {BRAND} from '../theme/palette';

const DISPLAY_DURATION_MS = {success: 3000, failure: 7000};

export interface Toast {
  kind: 'success' | 'failure';
  message: string;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  const isFailure = toast?.kind === 'failure';
  const Icon = isFailure ? CircleAlert : CircleCheck;
  const backgroundColor = isFailure ? BRAND.solidRed : BRAND.solidGreen;
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.toast, {top: insets.top + SPACING.sm, backgroundColor}]}>
          <Icon color={BRAND.onSolid} size={22} />
          <AppText variant="bodyStrong" color={BRAND.onSolid}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    boxShadow: '0 6px 20px rgba(15, 23, 42, 0.3)',
    pointerEvents: 'none',
  },
});
