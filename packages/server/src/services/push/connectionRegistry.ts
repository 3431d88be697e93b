// The phones that are connected to this process.

import { PUSH_UNAUTHORIZED_CLOSE_CODE } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import type { OwnerAlert } from '../alerts/alertRows';
import type { Session } from '../auth/sessionQueries';
import { groupByKey } from '../collections';
import { CATCH_UP_WINDOW_MS, type PushConnection } from './pushConnection';
import { findExistingSessionIds, listUndeliveredAlerts } from './pushQueries';

export interface ConnectionRegistry {
  /** Resolves when `connection` has been sent the alerts that it missed. */
  addConnection(connection: PushConnection): Promise<void>;
  removeConnection(connection: PushConnection): void;
  pushAlert(ownerAlert: OwnerAlert): void;
  closeSession(session: Pick<Session, 'id' | 'userId'>): void;
  /** Applies the alerts and session deletions whose notifications this process did not receive. */
  synchronizeAllConnections(): Promise<void>;
}

function closeAsUnauthorized({ socket }: PushConnection): void {
  socket.close(PUSH_UNAUTHORIZED_CLOSE_CODE, 'The session was deleted');
}

async function synchronizeConnections(
  { pool, clock }: ServerDependencies,
  connections: PushConnection[]
): Promise<void> {
  if (connections.length === 0) {
    return;
  }
  const existingSessionIds = await findExistingSessionIds(
    pool,
    connections.map(({ session }) => session.id)
  );
  const alerts = await listUndeliveredAlerts(
    pool,
    connections.map(({ session }) => session.userId),
    new Date(clock.getCurrentTime().getTime() - CATCH_UP_WINDOW_MS)
  );
  const alertsByOwnerId = groupByKey(alerts, ({ ownerId }) => ownerId);

  for (const connection of connections) {
    const { id, userId } = connection.session;
    if (existingSessionIds.has(id)) {
      const ownerAlerts = alertsByOwnerId.get(userId) ?? [];
      connection.sendCatchUp(ownerAlerts.map(({ alert }) => alert));
    } else {
      closeAsUnauthorized(connection);
    }
  }
}

export function createConnectionRegistry(
  dependencies: ServerDependencies
): ConnectionRegistry {
  const connectionsByUserId = new Map<string, PushConnection[]>();

  function listConnections(userId: string): PushConnection[] {
    return connectionsByUserId.get(userId) ?? [];
  }

  return {
    addConnection(connection) {
      // Added before the queries, so that every change is seen by a query or by a notification.
      const { userId } = connection.session;
      connectionsByUserId.set(userId, [...listConnections(userId), connection]);
      return synchronizeConnections(dependencies, [connection]);
    },
    removeConnection(connection) {
      const { userId } = connection.session;
      const otherConnections = listConnections(userId).filter(
        candidate => candidate !== connection
      );
      if (otherConnections.length === 0) {
        connectionsByUserId.delete(userId);
      } else {
        connectionsByUserId.set(userId, otherConnections);
      }
    },
    pushAlert({ ownerId, alert }) {
      listConnections(ownerId).forEach(connection =>
        connection.sendAlert(alert)
      );
    },
    closeSession({ id, userId }) {
      listConnections(userId)
        .filter(({ session }) => session.id === id)
        .forEach(closeAsUnauthorized);
    },
    synchronizeAllConnections: () =>
      synchronizeConnections(
        dependencies,
        [...connectionsByUserId.values()].flat()
      ),
  };
}
