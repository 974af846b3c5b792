/** Family sharing. Calls reject as `session.send` does. Changes emit the topic `account`. */
export function createFamilyService({ session, entitlement, changes, shareText }) {
  return {
    /** @returns {Promise<import('../api/createApiClient').Schemas['Family']>} */
    getFamily: () => session.send({ method: 'GET', url: '/family' }),

    /** @returns {Promise<{ code: string, expiresAt: string }>} A code that one person can use. */
    createInvite: () => session.send({ method: 'POST', url: '/family/invites' }),

    /** Opens the system's share sheet with the text of an invitation. */
    shareInvite: (text) => shareText(text),

    async joinFamily(code) {
      await entitlement.sendRequest({ method: 'POST', url: '/family/join', data: { code } });
      changes.emit('account');
    },

    /** A member who has already left is no error. */
    async removeMember(memberId) {
      try {
        await session.send({ method: 'DELETE', url: `/family/members/${memberId}` });
      } catch (error) {
        if (error.code !== 'notFound') throw error;
      }
      changes.emit('account');
    },

    async leaveFamily() {
      await session.send({ method: 'DELETE', url: '/family/membership' });
      await entitlement.refresh();
      changes.emit('account');
    },
  };
}
