import { screen, waitFor } from "@testing-library/react-native";
import { createCloud } from "../cloud.js";
import { marksOf } from "../lenses.js";
import { addMarks, COOKE_ROW, openLensMaps, worldWith } from "./lensSteps.js";
import {
  control,
  meanwhile,
  openApp,
  openTab,
  press,
  sees,
  setAppState,
  type,
  wait,
} from "./user.jsx";

const SAM = "sam@example.com";
const KIM = "kim@example.com";
const withSync = () => ({ cloud: createCloud(), flags: { cloudSync: true } });
const synced = () => screen.findByLabelText(/^Cloud sync, Synced/);
const cloudMarkCounts = async (cloud, email) =>
  (await cloud.mapsOf(email)).map((map) => map.marks.length);

async function askForCode(email) {
  await type("E-mail", email);
  await press("Send Code");
  await screen.findByLabelText("Code");
}

async function openSignIn() {
  const world = await openLensMaps([{}], withSync());
  await press("Cloud sync, Sign in to sync");
  return world;
}

// Signed in, with one map that `other`, a second phone, has too.
async function openSynced() {
  const world = await worldWith([{}], withSync());
  await world.cloud.signIn(world.phone, SAM);
  await world.phone.sync();
  const other = await world.cloud.signedInPhone(SAM);
  await other.sync();
  const [{ id }] = await other.lensMaps.list();

  async function editElsewhere(changes) {
    await other.edit(id, changes);
    await other.sync();
  }

  await openApp(world);
  await openTab("Lens Maps");
  await synced();
  return { ...world, editElsewhere };
}

async function addMarkAndSave() {
  await press(COOKE_ROW);
  await addMarks("3");
  await press("Save");
}

async function openAccount() {
  await press("Import, share and account");
  await press("Account");
}

async function openConflict() {
  const world = await openSynced();
  await world.editElsewhere({ marks: marksOf({ 0: 2, 40000: 12 }) });
  await addMarkAndSave();
  await screen.findByText("Conflict");
  await press(COOKE_ROW);
  return world;
}

async function switchAccountWithUnsyncedEdit() {
  const world = await openSynced();
  await openAccount();
  await press("Sign Out");
  await press("Back");
  await addMarkAndSave();
  await openAccount();
  await askForCode(KIM);
  await type("Code", world.cloud.lastCode());
  await screen.findByText(/loses 1 unsynced edit for good/);
  return world;
}

test("signing in with the mailed code uploads the phone's maps", async () => {
  const { cloud } = await openSignIn();

  await askForCode(" Sam@Example.com ");
  await type("Code", cloud.lastCode());

  await screen.findByText("0 maps");
  expect(await cloud.mapsOf(SAM)).toHaveLength(1);
});

test("a wrong code leaves the user signed out", async () => {
  const { cloud, phone } = await openSignIn();
  await askForCode(SAM);

  await type("Code", cloud.lastCode() === "000000" ? "000001" : "000000");

  await screen.findByText("That code is wrong or has expired.");
  expect(await phone.tokenVault.get()).toBeNull();
});

test("an unreachable server is named at sign-in", async () => {
  const { network } = await openSignIn();
  await meanwhile(() => network.set({ offline: true }));

  await type("E-mail", SAM);
  await press("Send Code");

  sees("Could not reach the server. Check your connection.");
});

test("a code can be sent again after a minute", async () => {
  const { cloud } = await openSignIn();
  await askForCode(SAM);
  expect(control(/^Resend/)).toBeDisabled();

  await wait(60_000);
  await press("Resend Code");

  await waitFor(() => expect(cloud.mails).toHaveLength(2));
});

test("a map saved offline is pending until the network is back", async () => {
  const { cloud, network } = await openSynced();
  await meanwhile(() => network.set({ offline: true }));
  await addMarkAndSave();
  sees("Pending");

  await meanwhile(() => network.set({ offline: false }));

  await screen.findByText("Synced");
  expect(await cloudMarkCounts(cloud)).toEqual([4]);
});

test.each([
  ["the button", () => press(/^Cloud sync/)],
  [
    "foreground",
    () => setAppState("background").then(() => setAppState("active")),
  ],
])("sync runs on %s", async (name, trigger) => {
  const { editElsewhere } = await openSynced();
  await editElsewhere({ name: "Renamed" });

  await trigger();

  expect(await screen.findByText("Renamed")).toBeOnTheScreen();
});

test("a conflict shows both versions", async () => {
  await openConflict();
  expect(
    screen.getByLabelText(
      /^At 40.000: 10′ 0″ on this phone, 12′ 0″ in the cloud/,
    ),
  ).toBeOnTheScreen();
});

test.each([
  ["Keep This Phone’s", 4],
  ["Keep the Cloud’s", 2],
])("%s settles on the version with %i marks", async (choice, count) => {
  const { cloud } = await openConflict();

  await press(choice);

  await synced();
  sees(`Focus · ${count} marks · feet`);
  expect(await cloudMarkCounts(cloud)).toEqual([count]);
});

test("Save makes a copy of a map that sync changed meanwhile", async () => {
  const { editElsewhere, phone } = await openSynced();
  await press(COOKE_ROW);
  await addMarks("3");
  await editElsewhere({ focalLengthMm: 51 });
  await phone.sync();

  await press("Save");

  sees(/saved as a copy: S4\/i 50mm \(2\)/);
  await synced();
});

test("a map renamed for a clash says so", async () => {
  const world = await worldWith([{}], withSync());
  const other = await world.cloud.signedInPhone(SAM);
  await other.add();
  await other.sync();
  await world.cloud.signIn(world.phone, SAM);

  await openApp(world);
  await openTab("Lens Maps");

  await synced();
  sees(/Renamed: the cloud already had “S4\/i 50mm”/);
});

test("a different account can take a copy of the phone's maps", async () => {
  const { cloud } = await switchAccountWithUnsyncedEdit();

  await press("Copy into This Account");

  await screen.findByText("0 maps");
  expect(await cloudMarkCounts(cloud, KIM)).toEqual([4]);
});

test("a different account can have the phone's maps removed", async () => {
  const { cloud, phone } = await switchAccountWithUnsyncedEdit();

  await press("Remove from This Phone");
  await press("Remove Maps");

  await screen.findByText("0 maps");
  expect(await phone.names()).toEqual([]);
  expect(await cloudMarkCounts(cloud, SAM)).toEqual([3]);
});

test("deleting the account keeps the maps on the phone only", async () => {
  const { cloud } = await openSynced();
  await openAccount();

  await press("Delete Account");
  await press("Delete for Good");
  await screen.findByText("Your account is deleted.");
  await press("Back");

  sees("Local");
  expect(await cloud.mapsOf(SAM)).toEqual([]);
});
