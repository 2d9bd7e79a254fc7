// Only Firebase's phone build has this export, so it stays out of the files that a browser loads.
export { getReactNativePersistence as persistSignInTo, type Persistence } from 'firebase/auth';
