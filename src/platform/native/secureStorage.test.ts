import {getItem} from 'react-native-sensitive-info';
import {createSecureStorage} from './secureStorage';

jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  isIntegrityViolationError: error => error.message === 'integrity',
  isKeyInvalidatedError: () => false,
}));

it('rejects while the device is locked, so that the session is kept', async () => {
  getItem.mockRejectedValueOnce(new Error('locked'));

  await expect(createSecureStorage().getSecret('token')).rejects.toThrow('locked');
});

it('treats a secret restored from another device as absent', async () => {
  getItem.mockRejectedValueOnce(new Error('integrity'));

  await expect(createSecureStorage().getSecret('token')).resolves.toBeNull();
});
