import { enterText, launchApp, pressControl, subscriptionService } from '../../phones/support/app';
import { screen } from '@testing-library/react-native';
import { ACCOUNT, resetAuth } from '../../phones/support/fakeAuth';
import { documentsByPath } from '../../phones/support/fakeFirestore';
import { operations } from '../../phones/support/fakeFunctions';
import { seedAccount } from '../../phones/support/journalData';

describe('Sign in', () => {
  async function submitPassword(password: string) {
    resetAuth(false);
    await launchApp();
    await enterText('Email', ACCOUNT.email);
    await enterText('Password', password);
    await pressControl('Sign in');
  }

  test('leads to Home', async () => {
    await submitPassword(ACCOUNT.password);
    expect(screen.getByText('Hikes')).toBeVisible();
  });

  test('shows a refusal on the form', async () => {
    await submitPassword('wrong password');
    expect(screen.getByRole('alert')).toHaveTextContent('That email or password is not right.');
  });
});

test('Sign up leads to the empty Home', async () => {
  resetAuth(false);
  documentsByPath.clear();
  operations.completeSignUp.mockImplementation(seedAccount);
  await launchApp();
  await pressControl('Create account', 'link');
  await enterText('Display name', 'Ada');
  await enterText('Email', ACCOUNT.email);
  await enterText('Password', ACCOUNT.password);
  await pressControl('Create account');
  expect(screen.getByText('Start your first fixation')).toBeVisible();
});

describe('Profile', () => {
  beforeEach(() => launchApp('/profile'));

  test('shows the storage used', () => {
    expect(screen.getByText('500 MB of 2 GB used')).toBeVisible();
  });

  test('renames the user in a dialog', async () => {
    await pressControl('Edit name');
    await enterText('Display name', 'Ada Lovelace');
    await pressControl('Save');
    expect(screen.getByText('Ada Lovelace')).toBeVisible();
    expect(screen.queryByText('Your name')).toBeNull();
  });

  test('signs out', async () => {
    await pressControl('Sign out');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

test('Plans reports a cancelled purchase', async () => {
  subscriptionService.purchase.mockResolvedValue('cancelled');
  await launchApp('/plans');
  await pressControl('Choose Hobby');
  expect(subscriptionService.purchase).toHaveBeenCalledWith('hobby');
  expect(screen.getByText(/The purchase was cancelled/)).toBeOnTheScreen();
});
