import {StyleSheet} from 'react-native';

export const VIEW_BOX_WIDTH = 308;

export const styles = StyleSheet.create({
  frame: {width: '100%', maxWidth: VIEW_BOX_WIDTH, alignSelf: 'center'},
});
