export interface LeaseClient {
  /** A background lease, such as the beacon's, has the device only while no other lease exists. */
  isBackground?: boolean;
  /**
   * Another lease has the device. This one is suspended, and resumes when that one is released. A client
   * that must not resume releases its lease here. For a lease that starts suspended it is called at once.
   */
  onTakeover: () => void;
}

/** Decides which client has a device: the newest lease that is not in the background, else the newest. */
export interface LeaseStack<Client> {
  getOwner: () => Client | null;
  /** Returns the function that releases the lease. Further calls of that function have no effect. */
  acquireLease: (client: Client) => () => void;
  releaseAllLeases: () => void;
}

export function createLeaseStack<Client extends LeaseClient>(
  onOwnerChange: (owner: Client | null) => void,
): LeaseStack<Client> {
  let clients: Client[] = [];

  function getOwner(): Client | null {
    return clients.filter((client) => !client.isBackground).at(-1) ?? clients.at(-1) ?? null;
  }

  function setClients(nextClients: Client[]): void {
    const previousOwner = getOwner();
    clients = nextClients;
    if (getOwner() !== previousOwner) onOwnerChange(getOwner());
  }

  function acquireLease(client: Client): () => void {
    const previousOwner = getOwner();
    setClients([...clients, client]);
    const suspendedClient = getOwner() === client ? previousOwner : client;
    suspendedClient?.onTakeover();
    return () => setClients(clients.filter((otherClient) => otherClient !== client));
  }

  return { getOwner, acquireLease, releaseAllLeases: () => setClients([]) };
}
