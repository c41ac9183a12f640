import { buildBike } from '@test/build-records';
import { RIDER_EMAIL } from '@test/build-signed-in-phone';
import { loadSignedInPhone, reloadPhone } from '@test/load-phone';

const OTHER_EMAIL = 'other@example.com';

const getServerJournal = ({ server }, email) => server.getJournal(server.auth.getUserId(email));
const getNicknames = ({ journal }) =>
  journal.getAllStored('bike').map(({ record }) => record.nickname);

async function verifyEmail({ accountActions, server }, email) {
  await accountActions.requestCode(email);
  return accountActions.verifyCode(email, server.auth.getCode(email));
}

/** Returns a signed-out phone with one synced bike and one pending bike. */
async function loadSignedOutPhone() {
  const phone = await loadSignedInPhone();
  await phone.journal.save('bike', buildBike({ nickname: 'Synced' }));
  await phone.sync.syncNow();
  await phone.journal.save('bike', buildBike({ nickname: 'Pending' }));
  await phone.account.signOut();
  return phone;
}

describe('sign-in', () => {
  it('uploads the records of a phone that never had an account', async () => {
    const phone = await loadSignedInPhone();
    await phone.accountActions.erasePhoneData();
    await phone.journal.save('bike', buildBike());

    expect(await verifyEmail(phone, OTHER_EMAIL)).toBeNull();
    await phone.sync.syncNow();

    expect(getServerJournal(phone, OTHER_EMAIL).getAll('bike')).toHaveLength(1);
  });

  it('uploads what was pending at sign-out when the same account returns', async () => {
    const phone = await reloadPhone(await loadSignedOutPhone());

    expect(await verifyEmail(phone, RIDER_EMAIL)).toBeNull();
    await phone.sync.syncNow();

    expect(phone.serverJournal.getAll('bike')).toHaveLength(2);
  });
});

/** The second phone has already pushed the restored server's revision up to this phone's cursor. */
async function signInAfterDatabaseRestore() {
  const phone = await loadSignedInPhone();
  await phone.journal.save('bike', buildBike({ nickname: 'Lost' }));
  await phone.sync.syncNow();
  phone.server.journalsByUserId.clear();
  phone.server.auth.revokeAllLogins();
  getServerJournal(phone, RIDER_EMAIL).put('bike', buildBike({ nickname: 'Second phone' }));
  await phone.sync.syncNow();
  const restarted = await reloadPhone(phone);
  await verifyEmail(restarted, RIDER_EMAIL);
  return restarted;
}

describe('sign-in after a refused login', () => {
  it('uploads the records that the server has lost', async () => {
    const phone = await signInAfterDatabaseRestore();

    await phone.sync.syncNow();

    expect(getServerJournal(phone, RIDER_EMAIL).size).toBe(2);
  });

  it('pulls the records below its earlier cursor', async () => {
    const phone = await signInAfterDatabaseRestore();

    await phone.sync.syncNow();

    expect(getNicknames(phone)).toEqual(['Lost', 'Second phone']);
  });

  it('queues nothing at the following sign-in', async () => {
    const phone = await signInAfterDatabaseRestore();
    await phone.sync.syncNow();
    await phone.account.signOut();

    await verifyEmail(phone, RIDER_EMAIL);

    expect(phone.journal.countPending('bike')).toBe(0);
  });
});

describe('a different account', () => {
  it('changes nothing until the rider agrees', async () => {
    const phone = await loadSignedOutPhone();

    const accountSwitch = await verifyEmail(phone, OTHER_EMAIL);
    await phone.sync.syncNow();
    accountSwitch.cancel();

    expect(accountSwitch.previousEmail).toBe('rider@example.com');
    expect(getNicknames(await reloadPhone(phone))).toEqual(['Synced', 'Pending']);
    expect(getServerJournal(phone, OTHER_EMAIL).size).toBe(0);
  });

  it('replaces the journal, and uploads none of it', async () => {
    const phone = await loadSignedOutPhone();
    getServerJournal(phone, OTHER_EMAIL).put('bike', buildBike({ nickname: 'Other' }));

    const accountSwitch = await verifyEmail(phone, OTHER_EMAIL);
    await accountSwitch.confirm();
    await phone.sync.syncNow();

    expect(getNicknames(await reloadPhone(phone))).toEqual(['Other']);
    expect(getServerJournal(phone, OTHER_EMAIL).size).toBe(1);
  });

  it('does not offer to transfer the journal to another address', async () => {
    const accountSwitch = await verifyEmail(await loadSignedOutPhone(), OTHER_EMAIL);

    expect(accountSwitch.transferJournal).toBeNull();
  });

  it('transfers the journal of a deleted account to the new account of its address', async () => {
    const phone = await loadSignedOutPhone();
    phone.server.auth.createLogin(RIDER_EMAIL);
    phone.server.auth.deleteUser(phone.server.auth.getUserId(RIDER_EMAIL));
    // At this revision the previous account's cursor is not refused, so it would skip this bike.
    getServerJournal(phone, RIDER_EMAIL).put('bike', buildBike({ nickname: 'New' }));

    const accountSwitch = await verifyEmail(phone, RIDER_EMAIL);
    await accountSwitch.transferJournal();
    await phone.sync.syncNow();

    expect(getNicknames(phone)).toEqual(['Synced', 'Pending', 'New']);
    expect(getServerJournal(phone, RIDER_EMAIL).size).toBe(3);
  });

  it('asks even when no record has synced yet', async () => {
    const phone = await loadSignedInPhone();
    await phone.journal.save('bike', buildBike());
    await phone.account.signOut();

    expect(await verifyEmail(phone, OTHER_EMAIL)).not.toBeNull();
  });

  it('asks even when the stored owner is lost', async () => {
    const phone = await loadSignedOutPhone();
    await phone.account.owner.reset();

    expect(await verifyEmail(phone, OTHER_EMAIL)).not.toBeNull();
  });

  it('does not ask when the journal is empty', async () => {
    const phone = await loadSignedInPhone();
    await phone.account.signOut();

    expect(await verifyEmail(phone, OTHER_EMAIL)).toBeNull();
    expect(phone.account.owner.state.getState().email).toBe('other@example.com');
  });

  it('stays signed out when the old journal cannot be erased', async () => {
    const phone = await loadSignedOutPhone();
    const accountSwitch = await verifyEmail(phone, OTHER_EMAIL);
    jest.spyOn(phone.services.storage, 'removeKeys').mockRejectedValueOnce(new Error('I/O.'));

    await expect(accountSwitch.confirm()).rejects.toThrow('I/O.');

    const { account } = await reloadPhone(phone);
    expect(account.owner.state.getState()).toMatchObject({
      email: 'rider@example.com',
      isSignedIn: false,
    });
  });
});

describe('deletion', () => {
  it('removes the account, the records, the files and the tokens', async () => {
    const phone = await loadSignedInPhone();
    const { storage, files, tokenStorage } = phone.services;
    await phone.journal.save('bike', buildBike());
    await files.writeText('trace.json', '{}');
    await phone.sync.syncNow();

    await phone.accountActions.deleteAccount();

    expect(phone.server.journalsByUserId.size).toBe(0);
    expect(await storage.getKeys()).toEqual([]);
    expect([await files.readText('trace.json'), await tokenStorage.read()]).toEqual([null, null]);
  });

  it('keeps everything when the server cannot be reached', async () => {
    const phone = await loadSignedInPhone();
    await phone.journal.save('bike', buildBike({ nickname: 'Kept' }));
    phone.connection.setOnline(false);

    await expect(phone.accountActions.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });

    expect(getNicknames(phone)).toEqual(['Kept']);
    expect(phone.account.state.getState().status).toBe('signedIn');
  });

  it('stores nothing from a pull that was in flight during an erase', async () => {
    const phone = await loadSignedInPhone();
    phone.serverJournal.put('bike', buildBike());
    const handleRequest = phone.server.handleRequest.bind(phone.server);
    let erase;
    jest.spyOn(phone.server, 'handleRequest').mockImplementationOnce((request) => {
      const reply = handleRequest(request);
      erase = phone.accountActions.erasePhoneData();
      return reply;
    });

    await phone.sync.syncNow();
    await erase;

    expect(await phone.services.storage.getKeys()).toEqual([]);
  });

  it('brings an erased journal back from the account at the next sign-in', async () => {
    const phone = await loadSignedOutPhone();
    await phone.accountActions.erasePhoneData();

    await verifyEmail(phone, RIDER_EMAIL);
    await phone.sync.syncNow();

    expect(getNicknames(phone)).toEqual(['Synced']);
  });
});
