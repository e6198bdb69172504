import NetInfo from '@react-native-community/netinfo';

// The default probe contacts a third party, and only Firestore knows if the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hint that the network went down, came up or changed type. */
export function subscribeToNetworkChanges(onChange: () => void): () => void {
  let previousNetwork: string | null = null;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}:${isConnected}`;
    if (previousNetwork !== null && network !== previousNetwork) onChange();
    previousNetwork = network;
  });
}
