import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import '@/lang';

import { FormTextField } from './FormTextField';

function TitleForm({ errorMessage }: { errorMessage?: string }) {
  const { control } = useForm({
    resolver: zodResolver(z.object({ title: z.string().min(1, errorMessage) })),
    defaultValues: { title: 'Flat 3B' },
    mode: 'onChange',
  });
  return <FormTextField control={control} name="title" label="Title" />;
}

it('translates an error message that is a translation key', async () => {
  render(<TitleForm errorMessage="common.errorTitle" />);

  fireEvent.changeText(screen.getByLabelText('Title'), '');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
});

it('replaces an error message that is not a translation key', async () => {
  render(<TitleForm />);

  fireEvent.changeText(screen.getByLabelText('Title'), '');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check this entry\./);
});
