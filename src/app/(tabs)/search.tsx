export { PoolScreen as default } from "@/features/search/pool-screen";
