import { messageBodySchema } from '@potluck/contract/chat';
import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { SPACING } from '@potluck/theme/tokens';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { generateId } from '../../device/generate-id';
import { IconButton } from '../../ui/controls/icon-button';
import { FieldError } from '../../ui/forms/field';
import { useInputStyles } from '../../ui/forms/input-styles';
import { useTheme } from '../../ui/theme';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';
import { useMessageDraft } from './use-message-draft';

// A phone's multiline input grows by itself; a browser's textarea has to be told to.
const GROWING_INPUT_PROPS = Platform.select({ web: { numberOfLines: 1 } });
const GROWING_INPUT_STYLE = Platform.select<object>({ web: { fieldSizing: 'content' } });

export const MessageComposer = memo(function MessageComposer({ eventId }: { eventId: string }) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const enqueueWrite = useEnqueueWrite();
  const { draft, changeDraft } = useMessageDraft(eventId);
  const isSendable = draft !== '' && messageBodySchema.isValidSync(draft);
  const excessLength = Array.from(draft.trim()).length - MAX_TEXT_LENGTH.messageBody;

  async function sendMessage() {
    if (!isSendable) return;
    changeDraft('');
    const body = { id: generateId(), body: messageBodySchema.cast(draft) };
    if (!(await enqueueWrite('sendMessage', { params: { eventId }, body }))) changeDraft(draft);
  }

  // In a browser Enter sends and Shift+Enter adds a line. On a phone Enter adds a line.
  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void sendMessage();
  }

  return (
    <View style={styles.container}>
      {excessLength > 0 && (
        <FieldError message={`This message is too long. Shorten it by ${excessLength}.`} />
      )}
      <View style={styles.controls}>
        <View style={[inputStyles.frame, styles.frame]}>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.textMuted}
            value={draft}
            onChangeText={changeDraft}
            onKeyPress={handleKeyPress}
            style={[inputStyles.input, styles.input, GROWING_INPUT_STYLE]}
            {...GROWING_INPUT_PROPS}
          />
        </View>
        <IconButton
          shouldPressOnRelease
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={!isSendable}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
});

const CONTROL_HEIGHT = 48;

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  frame: { flex: 1, minHeight: CONTROL_HEIGHT, borderRadius: CONTROL_HEIGHT / 2 },
  input: { alignSelf: 'center', maxHeight: 132 },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
