export { FeaturedScreen as default } from "@/features/featured/featured-screen";
