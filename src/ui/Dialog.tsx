import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from './Button';
import { Column } from './Flex';
import { Text } from './Text';
import { RADIUS, useColors } from './theme';

export interface DialogAction {
  label: string;
  variant: ButtonVariant;
  /** Runs as the dialog closes. */
  onPress?: () => void;
}

interface DialogContent {
  title: string;
  message: string;
  actions: DialogAction[];
}

type ShowDialog = (content: DialogContent) => void;

const DialogContext = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useShowDialog was called outside a DialogProvider');
  return showDialog;
}

function Dialog({ title, message, actions, onClose }: DialogContent & { onClose: () => void }): ReactNode {
  const colors = useColors();
  return (
    <ScrollView
      accessibilityViewIsModal
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      contentContainerStyle={styles.backdrop}
    >
      <View role="alertdialog" style={[styles.dialog, { borderColor: colors.border, backgroundColor: colors.surface }]}>
        <Column gap={6}>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          <Text variant="paragraph" color="textMuted">
            {message}
          </Text>
        </Column>
        <Column gap={8}>
          {actions.map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => {
                onClose();
                onPress?.();
              }}
            />
          ))}
        </Column>
      </View>
    </ScrollView>
  );
}

/** Shows dialogs one at a time, in the view tree: a native `Modal` conflicts with the iOS share sheet. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<DialogContent[]>([]);
  const [currentDialog] = queue;

  const showDialog = useCallback<ShowDialog>((content) => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(content.title);
    setQueue((dialogs) => (dialogs.some(({ title }) => title === content.title) ? dialogs : [...dialogs, content]));
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View collapsable={false} aria-hidden={currentDialog !== undefined} style={styles.content}>
        {children}
      </View>
      {currentDialog && <Dialog {...currentDialog} onClose={() => setQueue((dialogs) => dialogs.slice(1))} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 64 },
  dialog: { width: '100%', maxWidth: 380, gap: 18, padding: 20, borderWidth: 1, borderRadius: RADIUS.plate },
});
