import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useTranslator} from '../../i18n/TranslatorContext';
import {Button} from '../Button';
import {Overlay} from '../Overlay';
import {Text} from '../Text';
import {styles} from './styles';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The dialog stays open until the caller clears `isVisible`. */
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const {translate} = useTranslator();

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      position="center"
      onClose={onCancel}>
      <View style={styles.dialog}>
        <ScrollView
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          <Text role="heading" preset="headline">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? translate('common.cancel')}
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
