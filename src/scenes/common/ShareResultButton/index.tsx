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

export function ShareResultButton({match}: {match: MatchRecord}): ReactElement {
  const {translate} = useTranslator();
  const userName = useAppSelector(selectUserName);
  const tryDispatch = useTryDispatch();
  const imageRef = useRef<View>(null);
  const sharing = useBusyAction(async () => {
    await tryDispatch(shareResult(match, imageRef), {
      message: translate('matchDetail.share.failed'),
    });
  });

  return (
    <View>
      <Button
        icon="share-variant"
        label={translate('matchDetail.share.action')}
        isBusy={sharing.isBusy}
        onPress={sharing.run}
      />
      {/* Only a view that is mounted and laid out can be captured. */}
      <View aria-hidden style={styles.offscreen}>
        <ResultImage ref={imageRef} match={match} userName={userName} />
      </View>
    </View>
  );
}
