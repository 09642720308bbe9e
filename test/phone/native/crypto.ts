import { randomUUID } from 'node:crypto';
import { defineExpoModule } from '../support/native-registry';

defineExpoModule('ExpoCrypto', () => ({ randomUUID: () => randomUUID() }));
defineExpoModule('ExpoCryptoAES', () => ({ EncryptionKey: class {}, SealedData: class {} }));
