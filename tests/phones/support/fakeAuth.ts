/** The part of `firebase/auth` that the app calls, with one account. */

export const ACCOUNT = { uid: 'ada', email: 'ada@example.com', password: 'correct horse' };
const USER = { ...ACCOUNT, displayName: null, providerData: [{ providerId: 'password' }] };

export const auth = { currentUser: null, onChange: null };

export function resetAuth(isSignedIn: boolean) {
  auth.currentUser = isSignedIn ? USER : null;
}

function changeUser(user) {
  auth.currentUser = user;
  auth.onChange(user);
}

export const authModule = {
  getReactNativePersistence: () => ({}),
  EmailAuthProvider: { credential: (email, password) => ({ email, password }) },
  onAuthStateChanged(_auth, onChange) {
    auth.onChange = onChange;
    onChange(auth.currentUser);
  },
  async signInWithCredential(_auth, { email, password }) {
    if (email !== ACCOUNT.email || password !== ACCOUNT.password)
      throw Object.assign(new Error('Invalid credential'), { code: 'auth/invalid-credential' });
    changeUser(USER);
  },
  async createUserWithEmailAndPassword() {
    changeUser(USER);
    return { user: USER };
  },
  sendEmailVerification: async () => undefined,
  signOut: async () => changeUser(null),
};
