import { definePort } from "../../define-symbol";

export const CAP_END_PORT = definePort("A", ["A", "CAP"], [-40, 20], [-40, 40]);
export const ROD_END_PORT = definePort("B", ["B", "ROD"], [40, 20], [40, 40]);
