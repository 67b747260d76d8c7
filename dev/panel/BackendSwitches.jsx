import { useQuery } from "@tanstack/react-query";
import { createApi } from "../../app/backend/api.js";
import Row from "../../app/components/Row.jsx";
import Section from "../../app/components/Section.jsx";
import SwitchRow from "../../app/components/SwitchRow.jsx";
import { STAND_IN_URL } from "../standInAddress.js";

const SWITCHES = {
  delay: "Delay 3 s",
  fail500: "Answer 500",
  fail401: "Answer 401",
};
const api = createApi({ backendUrl: STAND_IN_URL, fetch });

export default function BackendSwitches() {
  const { data, error, refetch } = useQuery({
    queryKey: ["simulator"],
    queryFn: () => api("GET", "/simulator"),
    refetchInterval: 1000,
    gcTime: 0,
  });

  return (
    <Section title="Backend">
      {Object.entries(SWITCHES).map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          value={data?.[name] ?? false}
          disabled={!data}
          onChange={(on) =>
            api("PUT", "/simulator", { body: { [name]: on } }).then(() =>
              refetch(),
            )
          }
        />
      ))}
      <Row
        label="Last sign-in code"
        value={data?.lastCode ?? "None"}
        error={error?.message}
      />
    </Section>
  );
}
