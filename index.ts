import { mount } from "@/app/mount";
import { startupStore } from "@/stores/startupStore";

void startupStore.getState().start();
mount();
