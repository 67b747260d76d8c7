import { randomUUID } from "node:crypto";
import { createCloud } from "./cloud.js";
import { lensContent } from "./lenses.js";

export const EMAILS = ["sam@example.com", "kim@example.com"];
const NAMES = ["25mm", "50mm", "75mm"];

const pickFrom = (list, pick) => list[pick % list.length];

// Three phones, and a record of what their users meant. Each save carries a
// new number as its focal length, so that every edit can be traced. An edit is
// `wanted` until a user who can see it replaces, deletes or gives it up.
export async function createHistory() {
  const cloud = createCloud();
  const wanted = new Set();
  const allowed = new Set();
  const phones = [];
  let edits = 0;

  for (let count = 0; count < 3; count += 1) {
    const phone = await cloud.signedInPhone(EMAILS[0]);
    phones.push(Object.assign(phone, { chosenAccount: EMAILS[0] }));
  }

  const tag = (phone, map) => `${phone.chosenAccount} ${map.focalLengthMm}`;
  const giveUp = (phone, map) => wanted.delete(tag(phone, map));
  function want(phone, map) {
    wanted.add(tag(phone, map));
    allowed.add(tag(phone, map));
  }

  async function save(phone, base, name) {
    const content = lensContent({ name, focalLengthMm: ++edits });
    const { outcome, map } = await phone.lensMaps.save({
      id: base?.id ?? randomUUID(),
      base,
      content,
    });
    if (map) want(phone, map);
    if (base && outcome === "saved") giveUp(phone, base);
  }

  const anyMap = async (phone, pick) =>
    pickFrom(await phone.lensMaps.getAll(), pick);

  const actions = {
    create: (phone, pick) => save(phone, null, pickFrom(NAMES, pick)),

    async edit(phone, pick) {
      const base = await anyMap(phone, pick);
      if (base) {
        await save(phone, base, pick % 4 ? base.name : pickFrom(NAMES, pick));
      }
    },

    // Opens the editor, or saves from one that has been open for a while.
    async slowEdit(phone, pick) {
      const base = phone.openMap;
      phone.openMap = base ? null : await anyMap(phone, pick);
      if (base) await save(phone, base, base.name);
    },

    async remove(phone, pick) {
      const map = await anyMap(phone, pick);
      if (!map) return;
      await phone.lensMaps.remove(map.id);
      giveUp(phone, map);
    },

    async resolve(phone, pick) {
      const { sync } = phone.storage;
      for (const { id, syncState } of await phone.lensMaps.list()) {
        if (syncState !== "conflict") continue;
        const { local, remote } = await sync.getConflict(id);
        const [kept, lost] = pick % 2 ? [local, remote] : [remote, local];
        await (kept === local
          ? sync.keepLocal(remote)
          : sync.keepRemote(remote));
        const sameEdit =
          !kept.deleted && kept.focalLengthMm === lost.focalLengthMm;
        if (!sameEdit) giveUp(phone, lost);
      }
    },

    async switchAccount(phone, pick) {
      await phone.auth.signOut();
      const email = pickFrom(EMAILS, pick);
      await cloud.signIn(phone, email);
      const { mustChoose } = await phone.storage.account.get();
      const hasMaps = (await phone.lensMaps.getAll()).length > 0;
      if (!mustChoose && !hasMaps) phone.chosenAccount = email;
    },

    async choose(phone, pick) {
      const { account } = phone.storage;
      const { mustChoose, email } = await account.get();
      if (!mustChoose) return;
      const maps = await phone.lensMaps.getAll();
      const copy = pick % 2 === 0;

      // The user is told that unsynced edits will not reach the old account.
      for (const map of maps) {
        if (map.syncState !== "synced") giveUp(phone, map);
      }
      phone.chosenAccount = email;
      if (copy) for (const map of maps) want(phone, map);
      await (copy
        ? account.copyMapsIntoAccount()
        : account.removeMapsFromPhone());
    },

    // Each fault decides the fate of one request: lost, its reply lost, or
    // another action taken while it is in flight.
    async sync(phone, pick, faults = []) {
      const remaining = [...faults];
      phone.network = async (send, { method }) => {
        const fault = method === "POST" ? null : remaining.shift();
        if (fault === "loseRequest") throw new Error("Lost");
        const response = await send();
        if (fault === "loseReply") throw new Error("Lost");
        await actions[fault]?.(phone, pick);
        return response;
      };
      await phone.sync().catch((error) => {
        if (!/reach the server/.test(error.message)) throw error;
      });
    },
  };

  return { cloud, phones, actions, wanted, allowed };
}
