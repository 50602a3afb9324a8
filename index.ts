import { createCommonServices } from "@/services/adapters/commonServices";
import { startApp } from "./start";

startApp({ ...createCommonServices() });
