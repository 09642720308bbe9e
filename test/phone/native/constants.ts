import appConfig from '../../../apps/mobile/app.json';
import { defineExpoModule } from '../support/native-registry';

defineExpoModule('ExponentConstants', () => ({ executionEnvironment: 'bare', manifest: appConfig.expo }));
