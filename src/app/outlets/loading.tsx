export { OutletLoadingScreen as default } from "@/components/account/outlet-loading-screen"
