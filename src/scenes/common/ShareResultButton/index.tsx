import type {MatchRecord} from '@wristpoint/domain';
import {type ReactElement, useRef} from 'react';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {shareResult} from '../../../features/result-sharing/shareResult';
import {selectUserName} from '../../../features/settings/settingsSlice';
import {useAppSelector} from '../../../features/store/hooks';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {useBusyAction} from '../useBusyAction';
import {useTryDispatch} from '../useTryDispatch';
import {ResultImage} from './ResultImage';
import {styles} from './styles';

interface ShareResultButtonProps {
  match: MatchRecord;
  /** Receives each press, and calls `onPress` to accept it. Defaults to accepting every press. */
  guardPress?: (onPress: () => void) => void;
}

export function ShareResultButton({
  match,
  guardPress = onPress => onPress(),
}: ShareResultButtonProps): ReactElement {
  const {translate} = useTranslator();
  const userName = useAppSelector(selectUserName);
  const tryDispatch = useTryDispatch();
  const imageRef = useRef<View>(null);
  const shareAction = useBusyAction(async () => {
    await tryDispatch(shareResult(match, imageRef), {
      message: translate('matchDetail.share.failed'),
    });
  });

  return (
    <View>
      <Button
        icon="share-variant"
        label={translate('matchDetail.share.action')}
        isBusy={shareAction.isBusy}
        onPress={() => guardPress(shareAction.runAction)}
      />
      {/* Only a view that is mounted and laid out can be captured. */}
      <View aria-hidden style={styles.offscreen}>
        <ResultImage ref={imageRef} match={match} userName={userName} />
      </View>
    </View>
  );
}
