import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useScreenInView } from '@/hooks/useScreenInView';
import { rememberFocus } from '@/lib/screenReader';
import { createStore, useStore } from '@/lib/store';

const openLayers = createStore<string[]>([]);
const OverlayContent = createContext<ReactNode>(null);

/**
 * Toasts, confirmations and the sign-in after an expired session are drawn inside the topmost
 * layer: a modal covers all that is outside it, and iOS opens a second only from within the first.
 */
function Overlays({ layer }: { layer?: string }) {
  const overlays = use(OverlayContent);
  if (useStore(openLayers).at(-1) !== layer) return null;
  return <OverlayContent value={null}>{overlays}</OverlayContent>;
}

export function LayerProvider({
  overlays,
  children,
}: {
  overlays: ReactNode;
  children: ReactNode;
}) {
  return (
    <OverlayContent value={overlays}>
      {children}
      <Overlays />
    </OverlayContent>
  );
}

interface LayerProps {
  label: string;
  /** Called for Android's back button, VoiceOver's scrub and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A full-window modal that keeps focus inside it and stays clear of the keyboard. It measures its
 * own safe area, since it also covers the ribbons that keep a screen from the status bar.
 */
export function Layer({ label, onClose, children }: LayerProps) {
  const id = useId();
  const visible = useScreenInView();
  const hostsOverlays = use(OverlayContent) !== null && visible;
  const [returnFocus] = useState(rememberFocus);

  useEffect(() => returnFocus, [returnFocus]);

  useEffect(() => {
    if (!hostsOverlays) return;
    openLayers.set([...openLayers.get(), id]);
    return () => openLayers.set(openLayers.get().filter((other) => other !== id));
  }, [id, hostsOverlays]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1 }}
          onAccessibilityEscape={onClose}
        >
          {children}
        </KeyboardAvoidingView>
        <Overlays layer={id} />
      </SafeAreaProvider>
    </Modal>
  );
}
