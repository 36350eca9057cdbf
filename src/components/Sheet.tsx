import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { memo, useContext, useDeferredValue, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import {
  SHEET_ANIMATION_DURATION_MS,
  useSheetPresentation,
  type SheetPresentation,
} from '../hooks/useSheetPresentation';
import { useTouchObserver } from '../store/ActivityContext';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Typography } from './Typography';
import { IconButton } from './IconButton';
import { OpenSheetContext } from './SheetProvider';

export interface SheetControlProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  /** Mounted anew on each opening, in a portal: a screen's own contexts do not reach it. */
  children: ReactNode;
  footer?: ReactNode;
}

function SheetBackdrop({ style, ...animationProps }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdropLayer}>
      <BottomSheetBackdrop
        {...animationProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

// The library's background and handle have an adjustable role and untranslated labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetPanel({
  title,
  onClose,
  children,
  footer,
  sheetRef,
  onSheetClose,
}: SheetProps & Omit<SheetPresentation, 'mountKey'>): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const observeTouch = useTouchObserver();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: SHEET_ANIMATION_DURATION_MS });

  return (
    <Portal>
      <BottomSheet
        ref={sheetRef}
        onClose={onSheetClose}
        enablePanDownToClose
        // Over-drag adds padding below the sheet, which focusing a control can scroll into view.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        topInset={insets.top + spacing.xl}
        animationConfigs={animationConfigs}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            onStartShouldSetResponderCapture={observeTouch}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <View style={styles.header}>
              <Typography role="heading" variant="heading" style={styles.title}>
                {title}
              </Typography>
              <IconButton
                icon="close"
                variant="plain"
                accessibilityLabel={t('actions.close')}
                onPress={onClose}
              />
            </View>
            {children}
            {footer}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

// A closing sheet keeps its last content, whatever its owner's state has become.
const MemoizedSheetPanel = memo(SheetPanel, (_previousProps, { visible }) => !visible);

/** Keep text fields out of sheets: on edge-to-edge Android the keyboard would cover them. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible, onClose } = props;
  const registerOpenSheet = useContext(OpenSheetContext);
  // Closing is deferred, so that the result of a choice paints first.
  const isOpen = useDeferredValue(visible) || visible;
  const { mountKey, ...presentation } = useSheetPresentation(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return registerOpenSheet?.();
  }, [isOpen, registerOpenSheet]);

  useHardwareBack(visible, onClose);

  // A ring scan can open another screen, which the sheet would cover.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (visible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [navigation, onClose, visible],
  );

  if (mountKey === null) return null;
  return <MemoizedSheetPanel key={mountKey} {...props} {...presentation} />;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdropLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.xs,
    marginBottom: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
    marginBottom: -spacing.xxs,
  },
  title: { flex: 1 },
}));
