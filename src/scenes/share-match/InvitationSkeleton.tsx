import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {CodeBoxes} from '../../components/CodeBoxes';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';

const QR_PLACEHOLDER_SIZE_DP = 200;

/** The outline of InvitationCard, shown until the backend has issued the code. */
export function InvitationSkeleton(): ReactElement {
  const {translate} = useTranslator();

  return (
    <Card variant="hero">
      <View style={styles.qrPlaceholder}>
        <Skeleton
          heights={[QR_PLACEHOLDER_SIZE_DP]}
          width={QR_PLACEHOLDER_SIZE_DP}
        />
      </View>
      <Text preset="label" color="textSecondary" align="center">
        {translate('sharing.starting')}
      </Text>
      <View aria-hidden>
        <CodeBoxes code="" />
      </View>
      <View style={styles.linkRow} />
    </Card>
  );
}
