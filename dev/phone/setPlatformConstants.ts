// react-native-web has no `Platform.constants`. The chart library reads the version from it
// at import time, and from 0.87 on draws its gradients with CSS in place of a native view.
import {Platform} from 'react-native';

Object.assign(Platform, {
  constants: {reactNativeVersion: {major: 0, minor: 87, patch: 0}},
});
