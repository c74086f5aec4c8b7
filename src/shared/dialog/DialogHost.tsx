import {createContext, useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMotionEnabled} from '../animations/MotionContext';
import {MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../theme/metrics';
import type {Palette} from '../theme/palette';
import {useStyles} from '../theme/ThemeContext';

/** Resolves once the sheet has closed: to the value given to `close`, or null when dismissed. */
export type ShowSheet = <Result>(
  render: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

export const DialogContext = createContext<ShowSheet | null>(null);

interface Sheet {
  content: ReactNode;
  onHidden: () => void;
}

/**
 * The app's only modal. Sheets queue, because iOS cannot present one while another closes. They
 * hold no text fields: on Android the keyboard would cover them.
 */
export function DialogHost({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const durationMs = useMotionEnabled() ? 220 : 1;
  const [queue, setQueue] = useState<Sheet[]>([]);
  const [isClosing, setIsClosing] = useState(false);
  const sheet = queue.at(0);

  const showSheet = useCallback<ShowSheet>(
    render =>
      new Promise(resolve => {
        let onHidden = (): void => resolve(null);
        const content = render(result => {
          onHidden = () => resolve(result);
          setIsClosing(true);
        });
        setQueue(sheets => [...sheets, {content, onHidden: () => onHidden()}]);
      }),
    [],
  );

  function showNextSheet(): void {
    sheet?.onHidden();
    setQueue(sheets => sheets.slice(1));
    setIsClosing(false);
  }

  return (
    <DialogContext value={showSheet}>
      {children}
      <Modal
        isVisible={sheet !== undefined && !isClosing}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        backdropOpacity={0.55}
        deviceWidth={width}
        deviceHeight={height}
        statusBarTranslucent
        // The library's backdrop is an unlabelled control. Screen readers use the sheet's buttons.
        customBackdrop={
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => setIsClosing(true)}
            style={styles.backdrop}
          />
        }
        onBackButtonPress={() => setIsClosing(true)}
        // On iOS, `onModalHide` is called before UIKit has dismissed the modal.
        {...(Platform.OS === 'ios' ? {onDismiss: showNextSheet} : {onModalHide: showNextSheet})}
        style={[styles.modal, {paddingTop: insets.top + SPACING.xxl}]}>
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <ScrollView contentContainerStyle={styles.content}>{sheet?.content}</ScrollView>
        </View>
      </Modal>
    </DialogContext>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    backdrop: {flex: 1, backgroundColor: 'black'},
    modal: {margin: 0, justifyContent: 'flex-end'},
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      borderTopLeftRadius: RADIUS.xl,
      borderTopRightRadius: RADIUS.xl,
      backgroundColor: palette.surface,
    },
    content: {gap: SPACING.md, padding: SPACING.xl},
  });
