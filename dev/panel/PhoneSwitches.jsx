import Row from "../../app/components/Row.jsx";
import Section from "../../app/components/Section.jsx";
import useLibraryChange from "../../app/hooks/useLibraryChange.js";
import useServices from "../../app/hooks/useServices.js";
import { importWrites, planImport } from "../../app/utils/importPlan.js";
import { SAMPLE_LENSES } from "../sampleLenses.js";
import StoreSwitch from "./StoreSwitch.jsx";

export default function PhoneSwitches({ world: { radio, network, flags } }) {
  const { lensMaps } = useServices().storage;
  const loading = useLibraryChange(async () => {
    const plan = planImport(SAMPLE_LENSES, await lensMaps.getAll());
    await lensMaps.importAll(importWrites(plan, {}));
  });

  return (
    <>
      <Section title="Phone">
        <StoreSwitch
          label="Bluetooth off"
          store={radio.conditions}
          field="adapter"
          on="PoweredOff"
          off="PoweredOn"
        />
        <StoreSwitch
          label="Permission denied"
          store={radio.conditions}
          field="permitted"
          on={false}
          off={true}
        />
        <StoreSwitch label="Offline" store={network.switches} field="offline" />
        <Row
          label="Load sample lenses"
          value={loading.isSuccess && "Loaded"}
          error={loading.error?.message}
          onPress={loading.mutate}
        />
      </Section>
      <Section title="Feature flags">
        <StoreSwitch label="Cloud sync" store={flags} field="cloudSync" />
        <StoreSwitch
          label="Send to controller"
          store={flags}
          field="sendToController"
        />
      </Section>
    </>
  );
}
