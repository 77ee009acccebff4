import {type ReactElement, useState} from 'react';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {userNameChanged} from '../../features/settings/settingsSlice';
import {useAppDispatch} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {UserNameSheet} from '../common/UserNameSheet';
import {styles} from './styles';

/** Sets "Your name" without leaving the screen. The publisher sends it to spectators. */
export function UserNameOffer(): ReactElement {
  const {translate} = useTranslator();
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = translate('sharing.addName');

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsSheetVisible(true)}
        style={styles.nameOffer}>
        <Icon name="pencil-outline" size={18} color="gold" />
        <Text preset="labelStrong" color="gold" style={styles.fill}>
          {label}
        </Text>
      </Touchable>
      <UserNameSheet
        isVisible={isSheetVisible}
        initialName=""
        onSave={name => dispatch(userNameChanged(name))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
