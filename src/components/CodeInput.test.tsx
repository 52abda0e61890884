import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

it('completes with the digits of a pasted code that contains spaces', () => {
  const onComplete = jest.fn();
  render(<CodeInput label="Code" value="" onChange={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('Code'), ' 481 923 ');

  expect(onComplete).toHaveBeenCalledWith('481923');
});

it('does not complete again on a seventh digit', () => {
  const onComplete = jest.fn();
  render(<CodeInput label="Code" value="481923" onChange={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '4819237');

  expect(onComplete).not.toHaveBeenCalled();
});
