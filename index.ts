import { createCommonServices } from "@/services/adapters/commonServices";
import { createPhoneServices } from "@/services/adapters/phoneServices";
import { startApp } from "./start";

startApp({ ...createCommonServices(), ...createPhoneServices() });
