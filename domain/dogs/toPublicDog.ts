import { type Dog, type PublicDog, publicDogSchema } from './dog';
import { getAgeYears, getCityIsoDate } from './dogAge';

export function toPublicDog(dog: Dog, now: number): PublicDog {
  return publicDogSchema.parse({ ...dog, ageYears: getAgeYears(dog.birthDate, getCityIsoDate(now)) });
}
