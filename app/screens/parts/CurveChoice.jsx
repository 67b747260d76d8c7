import { CURVES } from "../../../common/lensMap.js";
import Callout from "../../components/Callout.jsx";
import Section from "../../components/Section.jsx";
import SegmentedRow from "../../components/SegmentedRow.jsx";
import { toOptions } from "../../utils/labels.js";
import { findCurveGap } from "../../utils/lensCurve.js";
import { formatEstimate, formatMark } from "../../utils/valueFormat.js";

function describeGap({ from, to, linear, optical, share }, unit) {
  const [start, end, straight, curved] = [
    formatMark(from, unit),
    formatMark(to, unit),
    formatEstimate(linear, unit),
    formatEstimate(optical, unit),
  ].map((text) => text.replace(" ", "\u00a0"));
  const percent = Math.round(share * 100);
  return `Between ${start} and ${end} the two curves are ${percent}\u00a0% apart: linear reads ${straight}, optical ${curved}. Optical is usually closer to the glass.`;
}

export default function CurveChoice({ marks, unit, curve, onChange }) {
  const gap = curve === "linear" && findCurveGap({ marks, unit });
  return (
    <>
      {gap && (
        <Callout
          icon="analytics-outline"
          message={describeGap(gap, unit)}
          action={{
            label: "Use Optical Curve",
            onPress: () => onChange("optical"),
          }}
        />
      )}
      <Section>
        <SegmentedRow
          label="Curve"
          note="Between marks"
          options={toOptions(CURVES)}
          value={curve}
          onChange={onChange}
        />
      </Section>
    </>
  );
}
