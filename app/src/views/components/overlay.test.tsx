import { render } from '@testing-library/react-native';
import { Sheet } from './sheet';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

test('a sheet cannot be put inside another', () => {
  const sheet = { visible: true, onClose() {} };
  const nested = (
    <Sheet {...sheet} title="Outer">
      <Sheet {...sheet} title="Inner">
        {null}
      </Sheet>
    </Sheet>
  );
  expect(() => render(nested)).toThrow('“Inner” is inside another sheet or dialog.');
});
