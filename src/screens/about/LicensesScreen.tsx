import { useState } from "react";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Typography } from "@/components/Typography";
import licenses from "./licenses.json";

export function LicensesScreen() {
  const [selectedPackage, setSelectedPackage] = useState<(typeof licenses)[number]>();
  return (
    <>
      <ScrollScreen title="Licenses" parentHref="/about" hasOverlay={selectedPackage !== undefined}>
        <Typography color="foregroundSecondary">
          Portline is built with these open-source fonts and libraries.
        </Typography>
        <ListGroup>
          {licenses.map((entry) => (
            <ListRow
              key={entry.name}
              label={entry.name}
              description={entry.license}
              onPress={() => setSelectedPackage(entry)}
            />
          ))}
        </ListGroup>
      </ScrollScreen>
      {selectedPackage && (
        <ModalSheet title={selectedPackage.name} onDismiss={() => setSelectedPackage(undefined)}>
          <Typography variant="detail" color="foregroundSecondary" selectable>
            {selectedPackage.text}
          </Typography>
        </ModalSheet>
      )}
    </>
  );
}
