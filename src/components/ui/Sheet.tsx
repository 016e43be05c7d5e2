import { useId, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { ANIMATION_DURATION_MS, colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { PresentedSheet, useCanPresent } from './sheetPresentation';
import { Touchable } from './Touchable';
import { useReducedMotion } from './useReducedMotion';

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetVisibilityProps {
  title: string;
  /** For content that draws its own title. */
  isTitleHidden?: boolean;
  /** False for content that is a virtualized list, which needs a height of its own. */
  isScrollable?: boolean;
  /** iOS presents one modal at a time: open a system picker or the share sheet from here. */
  onHidden?: () => void;
  children: ReactNode;
}

/** It waits for any other sheet to close, unless it is rendered inside that sheet. */
export function Sheet(props: SheetProps): ReactElement | null {
  // Each row of a list may hold a sheet, and even a closed modal is costly to mount.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isVisible && !hasOpened) setHasOpened(true);
  return hasOpened ? <SheetModal {...props} /> : null;
}

function SheetModal({
  isVisible,
  onClose,
  onHidden,
  title,
  isTitleHidden = false,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const id = useId();
  const canPresent = useCanPresent(id);
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  return (
    <Modal
      isVisible={isVisible && canPresent}
      aria-label={title}
      statusBarTranslucent
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      backdropOpacity={1}
      customBackdrop={
        <Touchable
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <PresentedSheet id={id} onDismissed={onHidden}>
        {/* The library's `avoidKeyboard` does nothing on Android, whose edge-to-edge dialog does not resize. */}
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View style={styles.handle} />
            {!isTitleHidden && (
              <AppText
                role="heading"
                variant="heading"
                align="center"
                style={styles.title}
              >
                {title}
              </AppText>
            )}
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </KeyboardAvoidingView>
      </PresentedSheet>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
