import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {PAIRING_STEPS} from './pairingSteps';
import {styles} from './styles';
import {usePairingGuideViewModel} from './usePairingGuideViewModel';

export function PairingGuideScene({
  navigation,
}: StackSceneProps<'PairingGuide'>): ReactElement {
  const {translate} = useTranslator();
  const {connectionState, isChecking, checkConnection, openBluetoothSettings} =
    usePairingGuideViewModel();
  const isConnected = connectionState === 'connected';
  const isBluetoothLinked = isConnected || connectionState === 'app_missing';

  const footer = isConnected ? (
    <Button label={translate('common.done')} onPress={navigation.goBack} />
  ) : (
    <>
      {!isBluetoothLinked && (
        <Button
          label={translate('pairing.openBluetoothSettings')}
          onPress={openBluetoothSettings}
        />
      )}
      <Button
        variant={isBluetoothLinked ? 'primary' : 'text'}
        label={translate('pairing.checkAgain')}
        isBusy={isChecking}
        onPress={checkConnection}
      />
    </>
  );

  return (
    <Screen
      title={translate('pairing.title')}
      onBack={navigation.goBack}
      footer={footer}>
      <EmptyState
        isCompact
        illustration={
          isBluetoothLinked ? 'watchConnected' : 'watchDisconnected'
        }
        title={translate(`pairing.states.${connectionState}.title`)}
        message={translate(`pairing.states.${connectionState}.message`)}
      />
      <ListGroup>
        {PAIRING_STEPS[connectionState].map((step, index) => (
          <ListRow
            key={step}
            icon={<IconTile icon={index + 1} />}
            label={translate(`pairing.steps.${step}.title`)}
            description={translate(`pairing.steps.${step}.detail`)}
          />
        ))}
      </ListGroup>
      <Text
        preset="label"
        color="textSecondary"
        align="center"
        style={styles.note}>
        {translate('pairing.note')}
      </Text>
    </Screen>
  );
}
