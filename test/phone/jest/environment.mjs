import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import sqlite from 'node-sqlite3-wasm';
import sharp from 'sharp';
import { importSource } from './import-source.mjs';

/** Jest's sandbox is the phone. `host` gives it what must run in plain Node: the server and native code. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.host = { importSource, sharp, sqlite };
  }
}
