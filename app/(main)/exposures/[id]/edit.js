import { ExposureEditView } from "../../../../components/exposures/ExposureEditView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function EditExposureScreen() {
  const exposure = useRouteRecord("exposures");
  return exposure?.endAt ? <ExposureEditView exposure={exposure} /> : <MissingRecordScreen />;
}
