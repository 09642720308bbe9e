import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import {
  isPublicAddress,
  lookUpPublicHost,
  PRIVATE_ADDRESS_MESSAGE,
  PrivateAddressError,
  validateWebhookUrl,
} from './webhook-address';

// These only parse text, or resolve localhost. None opens a connection.

describe('isPublicAddress', () => {
  it.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.169.254',
    '172.16.0.1',
    '192.168.1.1',
    '198.18.0.1',
    '224.0.0.1',
    '255.255.255.255',
    '::',
    '::1',
    '::ffff:10.0.0.1',
    '::a00:1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fc00::1',
    'fe80::1',
    'fec0::1',
  ])('is false for %s', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });

  it.each(['93.184.215.14', '172.32.0.1', '2606:2800:21f::1'])('is true for %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });
});

describe('validateWebhookUrl', () => {
  it.each([
    'https://127.1/',
    'https://2130706433/',
    'https://0x7f.0.0.1/',
    'https://[::ffff:7f00:1]/',
    'https://example.com@10.0.0.1/',
  ])('refuses %s as private', (url) => {
    expect(validateWebhookUrl(url, false)).toBe(PRIVATE_ADDRESS_MESSAGE);
  });

  it.each(['', 'example.com', 'http://example.com/', 'file:///etc/hosts'])(
    'asks for HTTPS in place of "%s"',
    (url) => {
      expect(validateWebhookUrl(url, false)).toMatch(/https:/);
    },
  );

  it('accepts a host name', () => {
    expect(validateWebhookUrl('https://hooks.example.com/a?b=c', false)).toBeUndefined();
  });

  it('accepts a private HTTP address where the operator allows it', () => {
    expect(validateWebhookUrl('http://10.0.0.1:8080/', true)).toBeUndefined();
  });
});

it.each([true, false])('a name that resolves to loopback is refused when `all` is %s', async (all) => {
  await expect(promisify(lookUpPublicHost)('localhost', { all })).rejects.toThrow(PrivateAddressError);
});
