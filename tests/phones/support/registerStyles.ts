import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';
// Under Jest, NativeWind leaves it to the tests to enable `className` on the core components.
import 'react-native-css-interop/dist/runtime/components';

StyleSheet.registerCompiled(require(`../../../.test-output/phone-styles/${Platform.OS}.json`));
