import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {Card} from '../../components/Card';
import {CodeBoxes} from '../../components/CodeBoxes';
import {useIsNarrowScreen} from '../../components/hooks/useIsNarrowScreen';
import {IconButton} from '../../components/IconButton';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {Share} from '../../features/spectator/sharingSlice';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';

const QR_CODE_SIZE_DP = 160;
const NARROW_QR_CODE_SIZE_DP = 128;
const URL_SCHEME_PATTERN = /^https?:\/\//;

interface InvitationCardProps {
  share: Share;
  hasMatchEnded: boolean;
  onCopyLink: () => void;
}

export function InvitationCard({
  share,
  hasMatchEnded,
  onCopyLink,
}: InvitationCardProps): ReactElement {
  const {translate} = useTranslator();
  const qrCodeSize = useIsNarrowScreen()
    ? NARROW_QR_CODE_SIZE_DP
    : QR_CODE_SIZE_DP;

  return (
    <Card variant="hero">
      <View style={styles.cardHeader}>
        <Tag tone="accent" label={translate('sharing.status')} />
        <Text preset="label" color="textSecondary">
          {translate(hasMatchEnded ? 'sharing.matchEnded' : 'sharing.lifetime')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={translate('sharing.qrCode')}
        style={styles.qrCode}>
        <QRCode value={share.link} size={qrCodeSize} />
      </View>
      <Text preset="label" color="textSecondary" align="center">
        {translate('sharing.scanHint')}
      </Text>
      <CodeBoxes code={share.code} />
      <View style={styles.linkRow}>
        <Text
          preset="label"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fill}>
          {share.link.replace(URL_SCHEME_PATTERN, '')}
        </Text>
        <IconButton
          icon="content-copy"
          label={translate('sharing.copyLink')}
          onPress={onCopyLink}
        />
      </View>
    </Card>
  );
}
