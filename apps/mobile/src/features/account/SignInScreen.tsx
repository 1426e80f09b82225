import { type Credentials, credentialsSchema } from '@baker/domain';
import { ApiError } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Choices } from '@/components/Choices';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextEntry } from '@/forms/TextEntry';
import { useSubmit } from '@/forms/useSubmit';
import { space } from '@/theme';
import logo from '../../../assets/splash.png';
import { enter } from './session';

const WAYS = [
  { value: 'logIn', label: 'I have an account' },
  { value: 'signUp', label: 'I am new' },
] as const;

export function SignInScreen({ endedFor }: { endedFor?: string }): ReactElement {
  const [way, setWay] = useState<'logIn' | 'signUp'>('logIn');
  const [passwordShown, setPasswordShown] = useState(false);
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: endedFor ?? '', password: '' },
  });
  const { submit, busy, failure } = useSubmit(form);
  const [unanswered, setUnanswered] = useState(false);
  const go = (): void =>
    submit(async (credentials) => {
      try {
        await enter(way, credentials);
      } catch (error) {
        setUnanswered(error instanceof ApiError && error.status === undefined);
        throw error;
      }
    });
  const isNew = way === 'signUp';

  return (
    <Screen title="Home Baker" offlineMessage="Offline. Signing in needs a connection.">
      <Stack style={styles.welcome}>
        <Image source={logo} alt="A cake on a stand" style={styles.logo} />
        <Text type="input" tone="second" align="center">
          Know what to charge, and what every client still owes.
        </Text>
      </Stack>
      {endedFor !== undefined && (
        <Notice
          tone="second"
          message="Your sign-in has ended. Sign in again: your work is still on this phone."
        />
      )}
      <Card>
        <Choices label="Account" choices={WAYS} value={way} onChange={setWay} />
        <FormProvider {...form}>
          <TextEntry
            name="email"
            label="Email"
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
          />
          <TextEntry
            name="password"
            label="Password"
            hint={isNew ? 'At least 8 characters.' : undefined}
            secureTextEntry={!passwordShown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            onSubmitEditing={go}
          />
        </FormProvider>
        {failure !== undefined && <Notice tone="bad" message={failure} />}
        <Button
          label={unanswered && failure !== undefined ? 'Try again' : isNew ? 'Create account' : 'Sign in'}
          busy={busy}
          onPress={go}
        />
        <Button
          kind="quiet"
          label={passwordShown ? 'Hide password' : 'Show password'}
          onPress={() => setPasswordShown(!passwordShown)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingVertical: space.lg, paddingHorizontal: space.xxl },
  logo: { width: space.xxl * 3, height: space.xxl * 3 },
});
